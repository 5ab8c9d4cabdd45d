import { atom, getDefaultStore } from "jotai/vanilla";

import type { Dialog, DialogRequest } from "@/services/dialog";

interface OpenDialog extends DialogRequest<unknown> {
  answer(value: unknown): void;
}

export const openDialogAtom = atom<OpenDialog | null>(null);

/** Shown by `FakeDialogHost`, because `Alert.alert` does nothing in a browser or a test. */
export const fakeDialog: Dialog = {
  ask: <Value>(request: DialogRequest<Value>) =>
    new Promise<Value | null>((resolve) => {
      getDefaultStore().set(openDialogAtom, {
        ...request,
        answer(value) {
          getDefaultStore().set(openDialogAtom, null);
          resolve(value as Value);
        },
      });
    }),
};
