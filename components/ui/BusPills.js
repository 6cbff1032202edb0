import { busStatuses } from '../../includes/text/BusStatus.js';
import { Pills } from './Pill.js';

export default function BusPills({ bus, isQuiet }) {
    return <Pills statuses={busStatuses(bus, { isQuiet })} />;
}
