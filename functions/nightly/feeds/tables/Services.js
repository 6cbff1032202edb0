import { readCode, readDay } from '../../../gtfs/Values.js';
import { FeedError } from '../FeedError.js';
import { checkLimit } from '../FeedLimits.js';

const WEEKDAY_COLUMNS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

/**
 * Services by service_id: a mask of `weekdays` (bit 0 is Sunday) from `firstDay` to `lastDay`, and `exceptions`, a Map
 * from a day to whether it runs. One that calendar.txt lacks has its `firstException`, as `{file, line}`.
 */
export async function readServices(archive) {
    const services = new Map();
    function addService(row, fields) {
        checkLimit(archive.limits, 'services', services.size + 1, row);
        services.set(row.get('service_id'), { weekdays: 0, firstDay: 0, lastDay: 0, exceptions: new Map(), ...fields });
    }

    await archive.readIfPresent('calendar.txt', ['service_id', ...WEEKDAY_COLUMNS, 'start_date', 'end_date'], row => {
        const weekdays = WEEKDAY_COLUMNS.reduce(
            (mask, column, bit) => mask + readCode(row.get(column), 1) * 2 ** bit,
            0
        );
        const firstDay = readDay(row.get('start_date'));
        const lastDay = readDay(row.get('end_date'));
        if (Number.isNaN(weekdays + firstDay + lastDay)) {
            archive.report.leaveOut('service with unreadable days or dates', row, row.cells.join());
        } else if (services.has(row.get('service_id'))) {
            archive.report.leaveOut('row with a repeated service_id', row, row.get('service_id'));
        } else {
            addService(row, { weekdays, firstDay, lastDay });
        }
    });

    let readable = 0;
    let unreadable = null;
    await archive.readIfPresent('calendar_dates.txt', ['service_id', 'date', 'exception_type'], row => {
        const day = readDay(row.get('date'));
        const type = readCode(row.get('exception_type'), 2);
        if (Number.isNaN(day) || !type || !row.get('service_id')) {
            unreadable ??= { file: row.file, line: row.line };
            archive.report.leaveOut('exception with an unreadable service, date or type', row, row.cells.join());
        } else {
            readable++;
            if (!services.has(row.get('service_id'))) {
                addService(row, { firstException: { file: row.file, line: row.line } });
            }
            services.get(row.get('service_id')).exceptions.set(day, type === 1);
        }
    });
    // Without any of its exceptions the feed would load, and show buses on the days that they do not run.
    if (unreadable && readable === 0) {
        throw new FeedError(
            'no row has a service_id, a date like 20260401 and an exception_type of 1 or 2',
            unreadable
        );
    }
    return services;
}
