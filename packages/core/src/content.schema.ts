import { z } from 'zod';

export const MAX_TASK_COUNT = 5;

export const LEVEL_ICONS = [
  'arrival',
  'transport',
  'hotel',
  'convenience-store',
  'sightseeing',
  'shopping',
  'dining',
  'departure',
  'entertainment',
  'emergency',
] as const;

export const PORTRAITS = [
  'airline-staff',
  'driver',
  'guide',
  'hotel-staff',
  'local-resident',
  'medical-staff',
  'officer',
  'police-officer',
  'restaurant-staff',
  'shop-staff',
  'station-staff',
  'store-clerk',
] as const;

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case id');
const textSchema = z.string().trim().min(1);

export const levelSchema = z.strictObject({
  id: idSchema,
  order: z.int().min(1).max(LEVEL_ICONS.length),
  titleZh: textSchema,
  titleJa: textSchema,
  icon: z.enum(LEVEL_ICONS),
});

const taskSchema = z.strictObject({ id: idSchema, promptZh: textSchema, criterionEn: textSchema });

const phraseSchema = z.strictObject({
  speaker: z.enum(['other', 'learner']),
  ja: textSchema,
  kana: textSchema,
  zh: textSchema,
  noteZh: textSchema.optional(),
});

const previewLineSchema = phraseSchema.extend({ taskId: idSchema.nullable() });

const commonMistakeSchema = z.strictObject({
  taskId: idSchema,
  original: textSchema,
  better: textSchema,
  betterKana: textSchema,
  noteZh: textSchema,
});

export const subSceneSchema = z.strictObject({
  id: idSchema,
  levelId: idSchema,
  order: z.int().min(1),
  isEssential: z.boolean(),
  titleZh: textSchema,
  subtitleZh: textSchema,
  summaryZh: textSchema,
  descriptionZh: textSchema,
  aiRoleZh: textSchema,
  aiRoleJa: textSchema,
  portrait: z.enum(PORTRAITS),
  settingEn: textSchema,
  variationsEn: z.array(textSchema),
  tasks: z.array(taskSchema).min(1).max(MAX_TASK_COUNT),
  previewLines: z.tuple([previewLineSchema], previewLineSchema),
  keyPhrases: z.array(phraseSchema),
  commonMistakes: z.array(commonMistakeSchema),
  tipsZh: z.array(textSchema),
});

export const travelTipsSchema = z.array(textSchema).min(2);

/** The bundled file. Levels are sorted by order; sub-scenes by Level, then order. */
export const contentSchema = z.object({
  version: z.string(),
  levels: z.array(levelSchema),
  subScenes: z.array(subSceneSchema),
  travelTipsZh: travelTipsSchema,
});

export type LevelIcon = (typeof LEVEL_ICONS)[number];
export type Portrait = (typeof PORTRAITS)[number];
export type Level = z.infer<typeof levelSchema>;
export type Task = z.infer<typeof taskSchema>;
export type Phrase = z.infer<typeof phraseSchema>;
export type PreviewLine = z.infer<typeof previewLineSchema>;
export type CommonMistake = z.infer<typeof commonMistakeSchema>;
export type SubScene = z.infer<typeof subSceneSchema>;
export type Content = z.infer<typeof contentSchema>;
