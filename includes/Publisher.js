import Constants from 'expo-constants';

/** `{publisher, email}`: who ships this build, and where riders write to. Both are settings of the build. */
export function publisherDetails() {
    const { publisherName, supportEmail } = Constants.expoConfig.extra;
    return { publisher: publisherName, email: supportEmail };
}
