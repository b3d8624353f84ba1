// For other features' screens. In the index, these would load at every launch.
export {GearPicture} from './GearPicture';
export {useGearWords} from './useGearWords';
