import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { range } from '../../functions/common/Lists.js';
import { guidanceOf } from '../../includes/journey/Guidance.js';
import { advance, journeyOf } from '../../includes/journey/Journey.js';
import { SEED } from '../support/Fuzzing.js';
import { itineraryOf, msOf } from '../support/Itineraries.js';
import { seededRandom, simulateRide } from '../support/SimulatedRide.js';

const HEADINGS = [
    [1, 0],
    [0, 1],
    [-1, 0],
    [0, -1]
];

const isShuttling = (heading, at, all) =>
    heading === all[at - 2] && heading.every((step, axis) => step === -all[at - 1][axis]);

/** A ride through a grid of streets. It turns at random, so it often loops, crosses itself and doubles back. */
const rides = fc
    .tuple(fc.array(fc.constantFrom(...HEADINGS), { minLength: 1, maxLength: 9 }), fc.integer({ min: 250, max: 700 }))
    // No line shuttles up, down and up one block.
    .filter(([headings]) => !headings.some(isShuttling))
    .map(([headings, block]) => {
        const corner = [0, 0];
        const calls = [[0, 0], ...headings].map((heading, at) => {
            heading.forEach((step, axis) => (corner[axis] += step * block));
            return `S${at} 8:${10 + 2 * at} ${corner}`;
        });
        return `R1: ${calls.join('; ')}`;
    });

const noiseMeters = fc.integer({ min: 5, max: 40 });

const poorPhones = fc.record({
    noiseMeters,
    driftMs: fc.constantFrom(0, 30_000),
    strayShare: fc.constantFrom(0, 0.02),
    tunnelShare: fc.constantFrom(0, 0.005, 0.02)
});

function checkRides(phones, check) {
    const property = fc.property(rides, phones, fc.nat(), (text, phone, seed) => {
        const itinerary = itineraryOf(text);
        const steps = [...simulateRide(itinerary, phone, seededRandom(seed))];
        check(
            steps.map(step => ({ ...step, ...step.journey.progress[0] })),
            itinerary.rides[0].calls.length - 1
        );
    });
    fc.assert(property, { seed: SEED, numRuns: 120, endOnFailure: true });
}

test('with noisy, stray and missing fixes, progress never goes back and the alarm rings once, before the stop', () => {
    checkRides(poorPhones, steps => {
        const rung = steps.find(step => step.hasRung);
        assert(rung, 'it did not ring');
        steps.slice(1).forEach((step, at) => {
            assert(step.passed >= steps[at].passed && step.meters >= steps[at].meters);
            assert(step.nowMs < rung.nowMs || (step.hasRung && step.alarmMs === rung.alarmMs));
        });
    });
});

test('with steady fixes, no stop is passed before the bus comes to it and the alarm rings in the last two hops', () => {
    checkRides(fc.record({ noiseMeters }), (steps, hops) => {
        assert(steps.every(step => step.passed <= step.reallyPassed + 1));
        assert(steps.find(step => step.hasRung).reallyPassed >= hops - 2);
    });
});

test('a clock alone passes no stop, yet rings before the timetable’s arrival and ends the journey', () => {
    const property = fc.property(rides, text => {
        let journey = journeyOf(itineraryOf(text));
        const stages = range(0, 120).map(minutes => {
            const nowMs = msOf('8:00') + minutes * 60_000;
            journey = advance(journey, { nowMs });
            const { stage, passed, basis, isOver } = guidanceOf(journey, nowMs);
            assert.deepEqual([passed, basis], [-1, 'timetable']);
            return isOver ? 'over' : stage;
        });
        assert.deepEqual([...new Set(stages)], ['wait', 'ride', 'due', 'over']);
        assert(journey.progress[0].alarmMs < Date.parse(journey.itinerary.rides[0].calls.at(-1).arriveAt));
    });
    fc.assert(property, { seed: SEED, numRuns: 30 });
});
