import StopToStop from './StopToStopScreen.js';

export default { StopToStop };
