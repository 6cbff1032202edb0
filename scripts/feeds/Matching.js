import { fold } from '../../functions/common/Folding.js';

/** The two big hosts. A URL there names a dataset in its path, and only a revision and a key in its query. */
const REPOSITORIES = ['api.gtfs-data.jp/v2/organizations/', 'api.odpt.org/api/v4/files/odpt/'];

const withoutScheme = url => url.replace(/^https?:\/\//, '').replace(/^api-public\.odpt\./, 'api.odpt.');

export const repositoryOf = url => REPOSITORIES.find(prefix => withoutScheme(url).startsWith(prefix));

/** The same text for all URLs of one dataset, whatever their scheme, revision or key. */
export const datasetOf = url => withoutScheme(url).replace(repositoryOf(url) ? /\?.*/ : /[?&]acl:consumerKey=.*/, '');

/** A feed's name without a catalogue's tag or a remark on where the copy is: [ODPT], (HODaP), （県ポータル）. */
export const bareName = name =>
    fold(name)
        .replace(/^[[(][\w.-]+[\])]|\([^()]*(さいと|ぽーたる|版|\d~)\)/g, '')
        .replace(/株式会社|[^\p{L}\p{N}]/gu, '');

/** The publisher of a dataset on ODPT, which now and then renames its datasets. */
export const odptPublisherOf = url => /odpt\.org\/api\/v4\/files\/odpt\/([^/]+)/.exec(url)?.[1];

const OPEN_LICENCE = /^cc[ -]?(0|by[ -]?\d)|基本ライセンス|data_basic_license/i;
const CONTEST = /challenge|チャレンジ/i;
const OTHER_TRANSPORT = /鉄道|電車|市電|モノレール|船|フェリー|海運|航路|train|subway|streetcar|ferry|kisen|ship/i;
const BUS = /バス|bus/i;

/** Why the app cannot use a listing, or undefined if it can. */
export function objectionTo({ name, url, licence }) {
    if (CONTEST.test(url + licence)) {
        return 'only for a contest';
    }
    if (!OPEN_LICENCE.test(licence)) {
        return `licence not known to allow commercial use (${licence || 'none given'})`;
    }
    return OTHER_TRANSPORT.test(name) && !BUS.test(name) ? 'not a bus, by its name' : undefined;
}
