import { lazy } from "react";
import { useSheet } from "../../../shared/components/useSheet";

const PlaceSheet = lazy(() => import("./PlaceSheet"));

export const usePlaceSheet = () => useSheet(PlaceSheet);
