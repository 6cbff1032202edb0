// The wording that Japanese bus signs put around a destination.

export const CLASS = '(?:(?:区間|通勤|深夜)?(?:急行|快速)|準急|特急|直行|直通)(?:バス|便)?';
const OCCASION = '(?:深夜|臨時|普通|各停|循環)(?:バス|便)?';
const TURN = '(?:[右左内外東西南北]|反?時計)(?:回り|廻り|周り|まわり)';
const LINE_WORD = '(?:線|ルート|コース|バス|号|ライナー|系統)';
const CODE = '(?:(?!第)\\p{sc=Han}{0,2}|[A-ZＡ-Ｚ]{1,3}-?)\\p{Nd}{1,4}[A-ZＡ-Ｚa-z甲乙]?(?:-\\p{Nd}{1,2})?(?:系統|番)?';

export const ONLY_CODE = new RegExp(`^${CODE}$`, 'u');
export const LEADING_CODE = new RegExp(
    `^(?:${CODE}(?:・\\p{Nd}+)*(?: |(?=${CLASS}))|(?:${CODE}|[A-Z]{1,3}) ?[;；:：] ?|[^ ;；]{0,6}\\p{Nd}[;；] ?|[A-Z]?\\d+$)`,
    'u'
);
export const LEADING_LINE = new RegExp(`^\\S{2,}(?:${LINE_WORD}|循環) (?!経由|方面)`);
export const LEADING_REMARK = new RegExp(`^(${CLASS}|${TURN}|${OCCASION}(?=[ ・]|$))[ ・]*`);
export const TRAILING_REMARK = new RegExp(`[ ・]?(${CLASS}|${TURN}|(?<= )${OCCASION})$`);
export const REMARK = new RegExp(
    `^※|予約|運行|運休|発車|停車|通過|のみ|経由(?:せず|しない|なし)|(?:${CLASS}|${OCCASION}|${TURN}|便|まで|止まり|先回り|迂回|ません)$`
);
export const SAYS_NOTHING = /^(?:まで|止ま?り?|終点|行き|帰り|往路|復路)$/;
export const NONSTOP_STRETCH = /^(\S+間 ?直[行通]?)[，、 ]*/;
export const LINE_NAME = new RegExp(`(?<!国[内際]|\\p{Nd}(?=線))${LINE_WORD}$`, 'u');
export const BOUND_FOR = / ?(?:行き|ゆき|(?<![急直銀夜運旅飛修善])行)$/;

/** Stands between the places of an itinerary. After kana a wave only lengthens the vowel, as in ゆ～とぴあ. */
export const TOWARD = / ?(?:[→⇒]|(?<![ぁ-ヶ\p{Nd}])[～〜]) ?/u;

/** A name that is spaced out to fill a display, such as `藤 田`. */
export const SPACED_OUT = /(?<![^ ・])[^ -~](?: [^ -~])+(?![^ ・（])/g;
