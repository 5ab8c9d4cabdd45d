import type { ReactNode } from "react";

import { WithFlight } from "@/components/flights/with-flight";
import { RecordingScreen } from "@/components/recording/recording-screen";

export default function RecordingRoute(): ReactNode {
  return <WithFlight>{(flight) => <RecordingScreen flight={flight} />}</WithFlight>;
}
