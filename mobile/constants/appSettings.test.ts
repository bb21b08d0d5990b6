import { assertHttps } from "./appSettings";

it("refuses an HTTP address in a release", () => {
  const url = "https://example.com";

  expect(() =>
    assertHttps({ apiUrl: "http://example.com", termsUrl: url, privacyUrl: url }),
  ).toThrow(/apiUrl must use HTTPS/);
});
