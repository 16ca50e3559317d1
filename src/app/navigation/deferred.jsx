import { lazy, Suspense } from "react";

export const deferredScreen = (name) =>
  lazy(async () => ({ default: (await import("./deferredScreens"))[name] }));

export const awaitScreen = ({ children }) => <Suspense>{children}</Suspense>;
