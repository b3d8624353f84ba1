export {InboxScreen} from './InboxScreen';
