import config from '../../../app.json';

export const serverUrl: string = config.serverUrl.replace(/\/+$/, '');
