import * as v from "valibot";
import { quote } from "../../../../contract/records/quote";
import { getRecord } from "../../../shared/lib/api";

export const quoteList = v.array(quote);

export const fetchQuotes = (symbols) =>
  getRecord("/quotes", quoteList, { symbols: symbols.join(",") });
