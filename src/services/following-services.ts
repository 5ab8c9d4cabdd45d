export interface FollowingServices {}
