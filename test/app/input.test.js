import { fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import SearchField from '../../components/search/SearchField.js';
import { Chips } from '../../components/ui/Choices.js';
import { Dialog } from '../../components/ui/Dialogs.js';
import { SEARCH_TEXT_LENGTH } from '../../functions/common/Limits.js';
import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { THEMED } from './Themed.js';

test('the search box leaves its text to the keyboard, and cuts only what it searches for', async () => {
    const onSearch = jest.fn();
    render(<SearchField hint="検索" onSearch={onSearch} />, THEMED);
    fireEvent.changeText(screen.getByRole('searchbox'), 'え'.repeat(SEARCH_TEXT_LENGTH + 1));
    await waitFor(() => expect(onSearch).toHaveBeenLastCalledWith('え'.repeat(SEARCH_TEXT_LENGTH)), {
        timeout: 20_000
    });
    const { value, maxLength } = screen.getByRole('searchbox').props;
    expect([value, maxLength]).toEqual([undefined, undefined]);
});

test("the search box's hint is text that can wrap, and gives way to what is typed", () => {
    render(<SearchField hint="検索" onSearch={() => {}} />, THEMED);
    const hint = () => screen.queryByText('検索', { includeHiddenElements: true });
    expect(hint()).not.toBeNull();
    fireEvent.changeText(screen.getByRole('searchbox'), 'え');
    expect(hint()).toBeNull();
});

test.each([
    ['is moved', strip => fireEvent.scroll(strip)],
    ['turns out too short to move', strip => fireEvent(strip, 'contentSizeChange', 100, 48)]
])('a long strip draws its last chips once it %s', (_, reveal) => {
    const options = Array.from({ length: 30 }, (__, at) => ({ value: at, label: `${at + 1}番のりば` }));
    render(<Chips options={options} value={0} onChange={() => {}} />, THEMED);
    expect(screen.queryByText('30番のりば')).toBeNull();
    reveal(screen.UNSAFE_getByType(ScrollView));
    expect(screen.getByText('30番のりば')).toBeOnTheScreen();
});

test('a dialog with an input stays clear of the keyboard and the navigation bar, and Back closes it', () => {
    const onClose = jest.fn();
    render(
        <SafeAreaInsetsContext value={{ top: 24, bottom: 48, left: 0, right: 0 }}>
            <Dialog keepsInput title="名前を変更" onClose={onClose} />
        </SafeAreaInsetsContext>,
        THEMED
    );
    const styleOf = type => StyleSheet.flatten(screen.UNSAFE_getByType(type).props.style);
    expect(styleOf(Surface).marginBottom).toBeGreaterThan(48);
    expect(styleOf(KeyboardAvoidingView).justifyContent).toBe(Platform.OS === 'android' ? 'flex-start' : 'center');
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
    [1.3, 1.3],
    [3.571, 2]
])('at a font scale of %d, layouts make room for text at %d times', (fontScale, expected) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    expect(renderHook(useTextScale).result.current).toBe(expected);
});
