export async function timetableScreens(rider, look, { stop, lines, neighbour }) {
    await rider.tab('My時刻表');
    await look('clips-empty');
    await rider.openTimetable(stop, lines[0]);
    await look('timetable');
    await rider.tap('この系統のバス停');
    await look('line-stops');
    await rider.tab('地図');
    await look('line-map');
    await rider.back();
    await rider.tap('系統と方面を選ぶ');
    for (const line of lines.slice(1)) {
        await rider.tick(line);
    }
    await look('line-picker');
    await rider.tap('時刻表を見る');
    await look('timetable-lines');
    await rider.tab('時刻表');
    await look('timetable-home');
    await rider.openRides(stop, neighbour);
    await look('stop-to-stop');
}
