import { LANGUAGES } from "../../../../contract/records/fields";
import { localeOf } from "../../../../test/builders";
import { CAUSES, describeProblem, fetchProblem } from "./feedProblems";

const answered = (status, data) => ({ response: { status, data } });

test.each([
  [answered(422, { code: "not_a_feed", cause: "not_a_feed" }), "notFeed", null],
  [
    answered(422, { code: "feed_unavailable", cause: "access_refused" }),
    "notFeed",
    "access_refused",
  ],
  [answered(422, { code: "not_a_feed", cause: "from_a_newer_backend" }), "notFeed", null],
  [answered(404, "<html>"), "notFeed", null],
  [answered(429, { code: "too_many_requests" }), "noResponse", "too_many_requests"],
  [answered(502, { code: "source_failed" }), "noResponse", null],
  [{ code: "ECONNABORTED" }, "noResponse", null],
  [{ code: "ERR_NETWORK" }, "offline", null],
])("%j is %s, caused by %s", (error, problem, cause) => {
  expect(fetchProblem(error)).toEqual({ problem, cause });
});

test.each(LANGUAGES)("every cause has words in %s, under the message", (language) => {
  const locale = localeOf(language);
  for (const cause of CAUSES) {
    const [message, reason] = describeProblem({ problem: "notFeed", cause }, locale).split("\n");
    expect(message).toBe(locale.t("feeds.problem.notFeed"));
    expect(reason).toMatch(/^\p{Lu}.+\.$/u);
  }
});
