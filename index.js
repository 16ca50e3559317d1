import { registerRootComponent } from "expo";
import App from "./src/app/App";
// Defines the background task, which must exist even when no screen is started.
import "./src/features/notifications/lib/device/backgroundTask";

registerRootComponent(App);
