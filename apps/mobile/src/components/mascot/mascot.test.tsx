import { STAGE_ANIMATIONS } from '@tabimikan/art';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import LottieView from 'lottie-react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Confetti } from './Confetti';
import { EasterEggMascot } from './EasterEggMascot';
import { Mascot } from './Mascot';
import { MascotGrowth } from './MascotGrowth';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const LABEL = '小橘';
const playingViews = new Set<LottieView>();

function getPlayer(testID: string) {
  return screen.getByTestId(testID).findByType(LottieView);
}

function isPlaying(testID: string): boolean {
  return playingViews.has(getPlayer(testID).instance);
}

function finishClip(testID: string, isCancelled = false): void {
  act(() => getPlayer(testID).props.onAnimationFinish(isCancelled));
}

function setAppState(status: AppStateStatus): void {
  AppState.currentState = status;
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([, listener]) => listener(status)));
}

function createMascot(props: { isPaused?: boolean; onPress?: () => void } = {}) {
  return <Mascot stage={3} size={160} isPaused={false} accessibilityLabel={LABEL} {...props} />;
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(useReducedMotion).mockReturnValue(false);
  jest.spyOn(LottieView.prototype, 'play').mockImplementation(function (this: LottieView) {
    playingViews.add(this);
  });
  jest.spyOn(LottieView.prototype, 'pause').mockImplementation(function (this: LottieView) {
    playingViews.delete(this);
  });
});

describe('Mascot', () => {
  it('loops the idle clip of its stage', () => {
    render(createMascot());
    expect(getPlayer('mascot-idle-3').props.source).toBe(STAGE_ANIMATIONS[3].idle);
    expect(getPlayer('mascot-idle-3').props.loop).toBe(true);
    expect(isPlaying('mascot-idle-3')).toBe(true);
    expect(isPlaying('mascot-tap-3')).toBe(false);
  });

  it('plays only while isPaused is false', () => {
    render(createMascot());
    screen.rerender(createMascot({ isPaused: true }));
    expect(isPlaying('mascot-idle-3')).toBe(false);
    screen.rerender(createMascot());
    expect(isPlaying('mascot-idle-3')).toBe(true);
  });

  it('pauses while the app is in the background', () => {
    render(createMascot());
    setAppState('background');
    expect(isPlaying('mascot-idle-3')).toBe(false);
    setAppState('active');
    expect(isPlaying('mascot-idle-3')).toBe(true);
  });

  it('plays the reaction on a tap, then returns to the idle clip', () => {
    render(createMascot());
    fireEvent.press(screen.getByRole('image', { name: LABEL }));
    expect(isPlaying('mascot-tap-3')).toBe(true);
    expect(screen.getByTestId('mascot-idle-3')).not.toBeVisible();
    finishClip('mascot-tap-3');
    expect(isPlaying('mascot-idle-3')).toBe(true);
    expect(screen.getByTestId('mascot-tap-3')).not.toBeVisible();
  });

  it('is a button when it has onPress', () => {
    const onPress = jest.fn();
    render(createMascot({ onPress }));
    fireEvent.press(screen.getByRole('button', { name: LABEL }));
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('MascotGrowth', () => {
  it('plays the growth, then the idle clip of the new stage', () => {
    render(<MascotGrowth stage={4} size={240} isPaused={false} />);
    expect(isPlaying('mascot-growth-4')).toBe(true);
    expect(isPlaying('mascot-idle-4')).toBe(false);
    finishClip('mascot-growth-4');
    expect(screen.queryByTestId('mascot-growth-4')).toBeNull();
    expect(isPlaying('mascot-idle-4')).toBe(true);
  });

  it('stays on the growth when a pause cancels the playback', () => {
    render(<MascotGrowth stage={4} size={240} isPaused />);
    finishClip('mascot-growth-4', true);
    expect(screen.getByTestId('mascot-growth-4')).toBeVisible();
  });
});

it.each([
  ['mascot-easter-egg', <EasterEggMascot key="egg" size={200} />],
  ['confetti', <Confetti key="confetti" />],
])('plays %s once', (testID, element) => {
  render(element);
  expect(isPlaying(testID)).toBe(true);
  finishClip(testID);
  expect(screen.queryByTestId(testID)).toBeNull();
});

describe('with Reduce Motion', () => {
  beforeEach(() => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
  });

  it.each([
    ['Mascot', createMascot()],
    ['MascotGrowth', <MascotGrowth key="growth" stage={4} size={240} isPaused={false} />],
    ['EasterEggMascot', <EasterEggMascot key="egg" size={200} />],
  ])('%s shows a still image', (_name, element) => {
    render(element);
    expect(screen.getByTestId('mascot-still')).toBeVisible();
    expect(screen.UNSAFE_queryAllByType(LottieView)).toEqual([]);
  });

  it('Confetti shows nothing', () => {
    render(<Confetti />);
    expect(screen.toJSON()).toBeNull();
  });
});
