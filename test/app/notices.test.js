import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, Share } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { IconButton } from '../../components/ui/Buttons.js';
import Notices from '../../components/ui/Notices.js';
import { useShareAction } from '../../includes/route/useShareAction.js';
import { ServicesContext } from '../../includes/Services.js';
import { createNotices } from '../../includes/stores/Notices.js';
import { THEMES } from '../../includes/Theme.js';

jest.useFakeTimers();
afterEach(() => jest.clearAllMocks());

function showWithNotices(content) {
    const notices = createNotices();
    render(
        <ServicesContext value={{ notices }}>
            <PaperProvider theme={THEMES.light.paper}>
                <NavigationContainer>
                    {content}
                    <Notices />
                </NavigationContainer>
            </PaperProvider>
        </ServicesContext>
    );
    return notices;
}

test('each toast is read out once: announced on iOS, and as a live region on Android', async () => {
    const notices = showWithNotices();
    await act(async () => notices.toast('追加しました'));
    await act(async () => notices.toast('追加しました'));
    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(
        Platform.OS === 'ios' ? Array(2).fill(['追加しました', { queue: true }]) : []
    );
    expect(screen.UNSAFE_getAllByProps({ accessibilityLiveRegion: 'polite' }).at(-1)).toHaveTextContent('追加しました');
});

test('the share sheet gets the text. Closing it is no failure, and a failure is said', async () => {
    const ShareButton = () => <IconButton {...useShareAction(() => '8:48発 みなと駅前')} />;
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.dismissedAction });
    const press = () => act(async () => fireEvent.press(screen.getByRole('button', { name: /共有/ })));
    showWithNotices(<ShareButton />);
    await press();
    // Android shares only a `message`.
    expect(share.mock.calls).toEqual([[{ message: '8:48発 みなと駅前' }]]);
    expect(screen.queryByText(/共有できません/)).toBeNull();

    share.mockRejectedValueOnce(new Error('Failed to open share dialog'));
    await press();
    expect(screen.getByText(/共有できません/)).toBeOnTheScreen();
});
