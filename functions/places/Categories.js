/** Kinds of place, in the order in which they win a tie. The index stores a place's position in this list. */
export const CATEGORIES = [
    'station',
    'airport',
    'townHall',
    'hospital',
    'university',
    'sight',
    'shop',
    'hotel',
    'school',
    'park',
    'hall',
    'address'
];

export const kindOfCategory = category => (category === 'station' || category === 'address' ? category : 'facility');
