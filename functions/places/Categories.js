/** How well known a place of each category is, in points of a search's score. */
const IMPORTANCE = {
    station: 4,
    airport: 6.5,
    townHall: 4,
    hospital: 1.5,
    university: 3,
    sight: 2.5,
    shop: 1,
    hotel: 1,
    school: 1,
    park: 0.5,
    hall: 0,
    address: 1
};

/** What a place gains by a `renown` of 1: a hub airport, a prefectural office, the largest of hospitals, a whole city. */
const RENOWN_POINTS = 1.75;

/** The index stores a place's position in this list, so a new category goes last. */
export const CATEGORIES = Object.keys(IMPORTANCE);

export const importanceOf = ({ category, renown = 0 }) => IMPORTANCE[category] + renown * RENOWN_POINTS;

/** How names are shortened in speech: 熊大病院 for 熊本大学病院, and 熊本日赤病院 for 熊本赤十字病院. */
const SHORT_FORMS = [
    [/^(\p{sc=Han})\p{sc=Han}{1,2}大学(?:.*(病院))?$/u, '$1大$2'],
    [/赤十字(?=病院)/, '日赤']
];

const shortNamesOf = name => SHORT_FORMS.filter(([long]) => long.test(name)).map(forms => name.replace(...forms));

/** What a place is called by people who mean the one where they are: 市役所, 県庁, くうこう, 熊大. */
export const commonNamesOf = ({ name, category }) =>
    (category === 'townHall' && name.match(/.役[所場]$|.庁$/)) ||
    (category === 'airport' ? ['くうこう', 'airport'] : shortNamesOf(name));

export const kindOfCategory = category => (category === 'station' || category === 'address' ? category : 'facility');
