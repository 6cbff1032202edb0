/** Lets the screen answer first. Work that only awaits a promise would still run before the next frame. */
export const nextTask = () => new Promise(resolve => setTimeout(resolve));
