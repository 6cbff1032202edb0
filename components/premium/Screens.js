import Premium from './PremiumScreen.js';

export default { Premium };
