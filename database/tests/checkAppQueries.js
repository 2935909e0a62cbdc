import { test } from "node:test";
import { PROJECT_ID } from "@fyraften/dev/devSettings.js";
import { assertQueriesAreIndexed } from "./assertQueriesAreIndexed.js";

// Runs after the screen tests and the journeys, which send the app's queries to the demo project.
test("every query that the app has sent has its index", () => assertQueriesAreIndexed(PROJECT_ID));
