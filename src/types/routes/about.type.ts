export type AboutParamList = {
  About: undefined;
  /** `licenseId` is an SPDX identifier. */
  License: { licenseId: string };
};
