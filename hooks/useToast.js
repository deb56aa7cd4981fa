import { use } from 'react';
import { ShowToastContext, ToastContext } from '../context/ToastContext';

export const useCurrentToast = () => use(ToastContext);

/** Returns showToast(message, icon). */
export const useShowToast = () => use(ShowToastContext);
