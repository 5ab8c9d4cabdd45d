import type { LookupServices } from "@/services/lookup-services";

/** On Android, react-native-maps crashes without a Google key, which the app must not hold. */
export const FlatMap: LookupServices["FlatMap"] = null;
