import { isSameStop } from './StopIds.js';

export const placeOfStop = ({ id, name, lat, lon }) => ({ kind: 'stop', label: name, lat, lon, stopId: id });

export const isSamePlace = (a, b) =>
    a.stopId && b.stopId ? isSameStop(a.stopId, b.stopId) : a.lat === b.lat && a.lon === b.lon;
