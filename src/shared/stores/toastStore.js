import { create } from "zustand";

export const useToast = create(() => ({ toast: null }));

/** `{key, values(t), action: {key, run}}`: keys, so that code outside React needs no translator. */
export const showToast = (toast) => useToast.setState({ toast });

export const hideToast = () => showToast(null);
