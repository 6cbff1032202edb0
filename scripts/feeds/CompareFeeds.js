import { groupBy, minBy, uniqueBy } from '../../functions/common/Lists.js';
import { dateOfDay } from '../../functions/common/Time.js';
import { bareName, datasetOf, objectionTo, odptPublisherOf, repositoryOf } from './Matching.js';

/** A catalogue with this share of our feeds in a repository is taken to list all of it, so the rest have gone. */
const WHOLE_REPOSITORY_SHARE = 0.8;

/** Publishers often renew a feed some weeks late, at the same URL. */
const GRACE_DAYS = 30;

function faultOf({ isUnread, lastDay }, today) {
    if (isUnread) {
        return 'could not be read';
    }
    return lastDay !== null && lastDay < today - GRACE_DAYS ? `ended on ${dateOfDay(lastDay)}` : undefined;
}

/** One listing for each dataset, with its `fault`. A coming revision's URL often fails, so a sound listing wins. */
function listingsByDataset(listings, today) {
    const judged = listings.map(each => ({ ...each, fault: faultOf(each, today) }));
    const rank = each => Number(Boolean(each.fault)) + Number(each.isUnread);
    return new Map([...groupBy(judged, each => datasetOf(each.url))].map(([key, same]) => [key, minBy(same, rank)]));
}

function wholeRepositories(feeds, catalogue) {
    const share = ours => ours.filter(feed => catalogue.has(datasetOf(feed.static))).length / ours.length;
    return [...groupBy(feeds, feed => repositoryOf(feed.static))]
        .filter(([repository, ours]) => repository && share(ours) >= WHOLE_REPOSITORY_SHARE)
        .map(([repository]) => repository);
}

/** The feeds that repeat an earlier one's dataset, or its name in the same prefecture. */
function secondCopies(feeds) {
    const keys = [feed => datasetOf(feed.static), feed => feed.prefecture + bareName(feed.name)];
    const copies = keys
        .flatMap(keyOf => [...groupBy(feeds, keyOf).values()])
        .flatMap(([first, ...others]) => others.map(feed => ({ feed, reason: `a second copy of ${first.id}` })));
    return uniqueBy(copies, copy => copy.feed);
}

function newSourceOf(feed, listings) {
    const publisher = odptPublisherOf(feed.static);
    const siblings = listings.filter(each => publisher && odptPublisherOf(each.url) === publisher);
    const namesake = listings.find(each => bareName(each.name) === bareName(feed.name));
    return namesake ?? (siblings.length === 1 ? siblings[0] : undefined);
}

/**
 * What to change in our `feeds`, going by a catalogue's `listings`:
 *
 *     add       listings that we lack and have not `declined`
 *     move      {feed, reason, url} for a failing feed that has another source
 *     drop      {feed, reason} for one that has none, or that is listed twice
 *     leftOut   listings that we lack and cannot use, each with its `reason`
 */
export function compareFeeds(feeds, listings, { today, declined = [] }) {
    const catalogue = listingsByDataset(listings, today);
    const whole = wholeRepositories(feeds, catalogue);
    function troubleOf(feed) {
        const listed = catalogue.get(datasetOf(feed.static));
        const hasGone = !listed && whole.includes(repositoryOf(feed.static));
        return hasGone ? 'no longer in the catalogue' : listed?.fault;
    }

    const ourDatasets = new Set(feeds.flatMap(feed => [feed.static, feed.next ?? feed.static]).map(datasetOf));
    const lacking = [...catalogue.values()].filter(each => !each.fault && !ourDatasets.has(datasetOf(each.url)));
    const usable = lacking.filter(each => !objectionTo(each));
    const failing = feeds
        .filter(troubleOf)
        .map(feed => ({ feed, reason: troubleOf(feed), url: newSourceOf(feed, usable)?.url }));

    const ourNames = new Set(feeds.map(feed => bareName(feed.name)));
    const move = failing.filter(({ url }) => url);
    const settled = new Set([...move, ...declined].map(({ url }) => datasetOf(url)));
    const isNew = each => !ourNames.has(bareName(each.name)) && !settled.has(datasetOf(each.url));
    return {
        add: usable.filter(isNew),
        move,
        drop: [...failing.filter(({ url }) => !url), ...secondCopies(feeds.filter(feed => !troubleOf(feed)))],
        leftOut: lacking.filter(objectionTo).map(each => ({ ...each, reason: objectionTo(each) }))
    };
}
