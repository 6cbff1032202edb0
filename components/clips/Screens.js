import ClipEdit from './ClipEditScreen.js';

export default { ClipEdit };
