export { clipMsOf, sessionLength, type SessionLength } from './length';
export { planSession } from './plan';
export { layOutTrack, writeTrack, type Track, type TrackClip } from './track';
