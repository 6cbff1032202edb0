import StopApproach from './StopApproachScreen.js';

export default { StopApproach };
