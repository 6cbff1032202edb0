export const hasLiveBuses = feed => Boolean(feed.realtime?.tripUpdates ?? feed.realtime?.vehiclePositions);
