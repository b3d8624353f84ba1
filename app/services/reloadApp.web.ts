import type * as Native from './reloadApp';

export const reloadApp: typeof Native.reloadApp = () => location.reload();
