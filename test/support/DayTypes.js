export const MARINE_DAY = '2026-07-20';
export const THREE_DAY_TYPES = [
    'R1 service=weekday: A 7:00, B 7:10',
    'R1 service=saturday: A 8:00, B 8:10',
    'R1 service=sunday: A 9:00, B 9:10'
];
