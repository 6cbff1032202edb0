import { readLink, readPhone } from '../../../gtfs/Values.js';
import { plainNote } from '../names/PlainText.js';

/** How to book a bus, by booking_rule_id: `{url, infoUrl, phone, message}`. Any of them may be null. */
export async function readBookings(archive) {
    const bookings = new Map();
    await archive.readIfPresent('booking_rules.txt', ['booking_rule_id'], row => {
        bookings.set(row.get('booking_rule_id'), {
            url: readLink(row.get('booking_url')),
            infoUrl: readLink(row.get('info_url')),
            phone: readPhone(row.get('phone_number')),
            message: plainNote(row.get('message')) || null
        });
    });
    bookings.delete('');
    return bookings;
}
