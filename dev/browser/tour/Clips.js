export async function freeScreens(rider, look, { stop, lines, neighbour }) {
    await rider.open({ rider: 'free', purchase: 'failed' });
    for (const line of lines.slice(0, 3)) {
        await rider.clip(stop, line);
    }
    await rider.text('追加しました').waitFor({ state: 'hidden' });
    await look('timetable-free');
    await rider.tab('My時刻表');
    await look('clips');
    await rider.tap('編集');
    await look('clips-edit');
    await rider.tap(/の名前を変更$/);
    await look('rename');
    await rider.tap('キャンセル');
    await rider.tap(/を削除$/);
    await look('delete');
    await rider.tap('キャンセル');
    await rider.tap(/並べ替える/);
    await look('lock');
    await rider.tap('プレミアムを見る');
    await look('premium');
    await rider.tap('無料体験を始める');
    await look('purchase-failed', '購入を完了できませんでした');
    await rider.clip(neighbour, /./);
    await look('clip-limit', 'My時刻表は3件までです');
}
