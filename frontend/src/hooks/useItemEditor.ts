import { useState } from 'react';

/** Tracks whether a list's editor is open, and for which item. No item means a new one. */
export function useItemEditor<Item>() {
  const [state, setState] = useState<{ isOpen: boolean; item?: Item }>({ isOpen: false });
  return {
    ...state,
    open: (item?: Item) => setState({ isOpen: true, item }),
    close: () => setState({ isOpen: false }),
  };
}
