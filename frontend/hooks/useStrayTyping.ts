/** A phone hears no keys while nothing has the caret. */
export const useStrayTyping: (onTyped?: (text: string) => void) => void = () => {};
