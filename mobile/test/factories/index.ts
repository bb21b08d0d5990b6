export * from "./history";
export * from "./home";
export * from "./payments";
export * from "./session";
