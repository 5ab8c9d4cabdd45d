import type { ReactNode } from "react";

import { FlightSearch } from "@/components/home/flight-search";

export default function SearchRoute(): ReactNode {
  return <FlightSearch />;
}
