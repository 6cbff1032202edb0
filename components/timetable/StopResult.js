import SavedTimetables from '../buses/SavedTimetables.js';
import { Fitted, Scroller } from '../ui/Content.js';
import Loaded, { ResultError } from '../ui/Loaded.js';

/** A result about a Stop, drawn by `children(answer)`. If it cannot be fetched, the Stop's saved timetables are offered. */
export default function StopResult({ result, stopId, stopName, children }) {
    if (result.error && !result.answer) {
        return (
            <Scroller>
                <ResultError {...result} />
                <SavedTimetables stop={{ id: stopId, name: stopName }} />
            </Scroller>
        );
    }
    return (
        <Fitted>
            <Loaded result={result}>{children}</Loaded>
        </Fitted>
    );
}
