import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { parseFeedDate } from "./feedDate.js";

// A date without a zone must not depend on where the server stands.
process.env.TZ = "Asia/Tokyo";

test("one instant is read from the many ways that publishers write it", () => {
  const forms = [
    "Tue, 05 Mar 2024 14:30:00 GMT",
    "Tue, 5 Mar 24 14:30 +0000",
    "Tuesday, 05-Mar-24 14:30:00 UT",
    "Tue, 05 Mar 2024 16:30:00 CEST",
    "Tue, 05 Mar 2024 17:30:00 MSK",
    "Tue, 05 Mar 2024 15:30:00 BST",
    "Tue, 05 Mar 2024 09:30:00 EST",
    "Tue, 05 Mar 2024 20:00:00 +05:30",
    "Tue, 05 Mar 2024 17:30:00 GMT+3",
    "Tue, 05 Mar 2024 06:30:00 -0800 (PST)",
    "Tue Mar 05 2024 15:30:00 GMT+0100 (Central European Time)",
    "Tue Mar 5 14:30:00 UTC 2024",
    "Tue Mar 5 14:30:00 2024",
    "March 5th, 2024 2:30 PM",
    "5 March 2024 at 9:30am EST",
    "mar, 05 mar 2024 15:30:00 +0100",
    "Di, 05 Mär 2024 15:30:00 MEZ",
    "Di, 05 Mrz 2024 15:30:00 +0100",
    "martes, 5 de marzo de 2024 14:30",
    "Вт, 05 мар 2024 17:30:00 +0300",
    "5 марта 2024 г., 17:30 МСК",
    "14:30 05.03.2024",
    "05.03.2024 14:30",
    "2024-03-05T14:30:00.000Z",
    "2024-03-05T17:30+03",
    "2024-03-05 17:30:00+03:00",
    "2024/3/5 14:30:00",
    "\n 2024-03-05T14:30:00 ",
    "1709649000",
  ];
  for (const form of forms) assert.equal(parseFeedDate(form), Date.UTC(2024, 2, 5, 14, 30), form);
});

test("a date without a time is midnight UTC", () => {
  for (const form of ["2024-09-25", "25 Sept 2024", "9/25/2024", "25/09/2024"]) {
    assert.equal(parseFeedDate(form), Date.UTC(2024, 8, 25), form);
  }
});

test("what is no date, or could be two, is unknown", () => {
  const forms = ["", "Issue 12", "03/05/2024", "31 Feb 2024", "2024-13-01", "2024-03-05 25:00"];
  for (const form of [...forms, undefined, "1970-01-01T00:00:00Z", "0001-01-01T00:00:00Z"]) {
    assert.equal(parseFeedDate(form), null, form);
  }
});

test("any instant survives the two standard forms", () => {
  const holds = (seconds) => {
    const date = new Date(seconds * 1000);
    assert.equal(parseFeedDate(date.toUTCString()), date.getTime());
    assert.equal(parseFeedDate(date.toISOString()), date.getTime());
  };
  fc.assert(fc.property(fc.integer({ min: 1e8, max: 4e9 }), holds), { seed: 1, numRuns: 500 });
});
