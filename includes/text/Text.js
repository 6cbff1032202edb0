import { I18n } from 'i18n-js';

import { ensure } from '../../functions/common/Lists.js';
import * as approach from './ApproachText.js';
import * as clip from './ClipText.js';
import * as common from './CommonText.js';
import * as highway from './HighwayText.js';
import * as journey from './JourneyText.js';
import * as legal from './LegalText.js';
import * as live from './LiveText.js';
import * as map from './MapText.js';
import * as operator from './OperatorText.js';
import * as other from './OtherText.js';
import * as premium from './PremiumText.js';
import * as ride from './RideText.js';
import * as route from './RouteText.js';
import * as search from './SearchText.js';
import * as timetable from './TimetableText.js';

export const CATALOGUE = {
    ...approach,
    ...clip,
    ...common,
    ...highway,
    ...journey,
    ...legal,
    ...live,
    ...map,
    ...operator,
    ...other,
    ...premium,
    ...ride,
    ...route,
    ...search,
    ...timetable
};

const i18n = new I18n({ ja: CATALOGUE }, { locale: 'ja', defaultLocale: 'ja' });

// `t` fills the placeholders. The library would read `%{…}` inside a stop's name as one more.
i18n.interpolate = (_i18n, message) => message;

// A long list asks for the same few messages hundreds of times, and the library looks each up afresh.
const messages = new Map();

export function t(key, values) {
    const message = ensure(messages, key, () => i18n.t(key, { defaultValue: values?.defaultValue }));
    return values ? message.replace(/%\{(\w+)\}/g, (_, name) => values[name]) : message;
}
