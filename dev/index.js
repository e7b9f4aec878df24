import { registerRootComponent } from "expo";

import App from "~/app";

import fakes from "./fakes";
import PreviewMap from "./PreviewMap";

const services = {
  ...fakes,
  Map: PreviewMap,
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:4000",
};

registerRootComponent(() => <App services={services} />);
