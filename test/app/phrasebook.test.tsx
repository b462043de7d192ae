import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { advanceTime, pressButton, renderApp } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

const AMBULANCE_JA = '救急車を呼んでください！';
const PINNED_JA = 'もう少しゆっくりお願いします。';

function openPhrasebook(device = createTestDevice()) {
  device.conditions.connection = 'offline';
  return renderApp(device, { name: 'Phrasebook', params: { shouldFocusSearch: false } });
}

async function searchPhrases(text: string) {
  fireEvent.changeText(screen.getByLabelText('搜索常用句'), text);
  await advanceTime(1_000);
}

describe('phrasebook', () => {
  test('opens on the phrases for when you do not understand', async () => {
    await openPhrasebook();
    expect(screen.getByLabelText(PINNED_JA)).toBeOnTheScreen();
  });

  test('searches offline, and returns to browsing when cleared', async () => {
    await openPhrasebook();
    await searchPhrases('KYUKYUSHA');
    expect(screen.getByLabelText(AMBULANCE_JA)).toBeOnTheScreen();
    expect(screen.queryByLabelText(PINNED_JA)).toBeNull();

    await searchPhrases('');
    expect(screen.getByLabelText(PINNED_JA)).toBeOnTheScreen();
  });

  test('suggests what to try when nothing matches', async () => {
    await openPhrasebook();
    await searchPhrases('恐龙');
    expect(screen.getByText('没找到这句话')).toBeOnTheScreen();
  });

  test('browses a Level by sub-scene', async () => {
    await openPhrasebook();
    await pressButton('便利店');
    expect(screen.getByText('收银台结账')).toBeOnTheScreen();
  });

  test('keeps a bookmark after a restart, until it is removed', async () => {
    const device = createTestDevice();
    await openPhrasebook(device);
    await searchPhrases('请帮我叫救护车');
    await pressButton('收藏');
    screen.unmount();

    await openPhrasebook(device);
    await pressButton('收藏夹 1');
    expect(screen.getByLabelText(AMBULANCE_JA)).toBeOnTheScreen();
    await pressButton('取消收藏');
    expect(screen.getByText('还没有收藏')).toBeOnTheScreen();
  });

  test('leads from an empty bookmark list to the first Level', async () => {
    await openPhrasebook();
    await pressButton('收藏夹');
    await pressButton('去挑几句');
    expect(screen.getByRole('button', { name: '抵达日本' })).toBeSelected();
  });

  test('shows a phrase full-screen, and flips it for the person opposite', async () => {
    await openPhrasebook();
    await pressButton('全屏出示：请再说慢一点。');
    await pressButton('倒转给对面看');
    expect(screen.getByTestId('phrase-card')).toHaveStyle({ transform: [{ rotate: '180deg' }] });
    expect(screen.getByLabelText(PINNED_JA)).toBeOnTheScreen();
  });

  test('stops speech when another screen covers the list', async () => {
    const device = createTestDevice();
    await openPhrasebook(device);
    await searchPhrases('请帮我叫救护车');
    await pressButton('朗读');
    expect(device.speech.isSpeaking).toBe(true);
    await pressButton(/全屏出示/);
    expect(device.speech.isSpeaking).toBe(false);
  });
});

describe('emergency', () => {
  const openUrl = jest.mocked(Linking.openURL);

  beforeEach(async () => {
    openUrl.mockReset().mockResolvedValue(true);
    await renderApp(createTestDevice(), { name: 'Emergency' });
  });

  test('opens on the most urgent phrases, and lists the others by situation', async () => {
    expect(screen.getByLabelText(AMBULANCE_JA)).toBeOnTheScreen();
    await pressButton('去交番报失');
    expect(screen.getByLabelText('警察を呼んでください！')).toBeOnTheScreen();
  });

  test.each(['110', '119'])('dials %s only after a confirmation', async (number) => {
    await pressButton(new RegExp(`拨打 ${number}`));
    expect(openUrl).not.toHaveBeenCalled();
    await pressButton('立即拨打');
    expect(openUrl.mock.calls).toEqual([[`tel:${number}`]]);
  });

  test('does not dial when cancelled', async () => {
    await pressButton(/拨打 119/);
    await pressButton('取消');
    await advanceTime(1_000);
    expect(screen.queryByText('现在拨打 119？')).toBeNull();
    expect(openUrl).not.toHaveBeenCalled();
  });

  test('offers a line to show to a bystander when dialling fails', async () => {
    openUrl.mockRejectedValue(new Error('No dialer'));
    await pressButton(/拨打 119/);
    await pressButton('立即拨打');
    expect(await screen.findByText('电话没有拨出')).toBeOnTheScreen();
    expect(screen.getByLabelText('119番に電話してください！')).toBeOnTheScreen();
  });
});
