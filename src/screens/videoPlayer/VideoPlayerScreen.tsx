export const VideoPlayerScreen = () => null;
