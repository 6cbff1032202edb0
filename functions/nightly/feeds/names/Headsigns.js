const VIA = /^(.+?)\s*[(（]([^()（）]+?)\s*経由[)）]$/;
const BOUND_FOR = /\s*(?:行き|ゆき|(?<![急直銀夜運旅飛修善])行)$/;
const BRACKETED_DESTINATION = /[(（]([^()（）]+)行き[)）]$/;

/** Splits `前橋駅ゆき（六供町 経由）` into the bare destination and the way there, so that screens add 行 once. */
export function splitHeadsign(text) {
    const [, destination = text, via = ''] = VIA.exec(text) ?? [];
    const headsign = BRACKETED_DESTINATION.exec(destination)?.[1] ?? destination.replace(BOUND_FOR, '');
    return { headsign: headsign.replace(/\s+/g, ' '), via };
}
