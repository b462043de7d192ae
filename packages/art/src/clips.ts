export const FRAME_RATE = 30;

/**
 * Frame ranges on the timeline of a mascot file. The clips share the file's artwork, and each one
 * ends in the rest pose, so any clip can follow another.
 */
export const CLIP_RANGES = {
  entrance: { ip: 0, op: 84 },
  idle: { ip: 84, op: 264 },
  tap: { ip: 264, op: 304 },
};

/** Width and height of the mascot's SVG files. */
export const ARTWORK_SIZE = 240;

/** The canvas is larger than the artwork, so that jumps and sparkles are not clipped. */
export const CANVAS_SIZE = 320;
