import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import { unique } from '../functions/common/Lists.js';

export const toCsv = rows => Papa.unparse(rows, { columns: unique(rows.flatMap(Object.keys)), newline: '\n' });

/** A GTFS zip from tables by name. A table is a list of row objects, or its text, or its bytes. */
export function zipFeed(tables) {
    const files = Object.entries(tables)
        .filter(([, table]) => table?.length > 0)
        .map(([name, table]) => [
            name.includes('.') ? name : `${name}.txt`,
            table instanceof Uint8Array ? table : strToU8(Array.isArray(table) ? toCsv(table) : table)
        ]);
    // A fixed date, so that the same tables always give the same bytes.
    return Buffer.from(zipSync(Object.fromEntries(files), { level: 1, mtime: '2020-01-01' }));
}

export const gtfsTime = minutes => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}:00`;

/** A calendar.txt row. `days` is seven digits from Monday, such as 1111100. */
export function calendarRow(serviceId, days, startDate, endDate) {
    const names = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
    return {
        service_id: serviceId,
        ...Object.fromEntries(names.map((name, at) => [name, days[at]])),
        start_date: startDate,
        end_date: endDate
    };
}
