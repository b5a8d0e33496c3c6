interface FirebaseProject {
  projectId: string;
  /** The web API key, which identifies the project and is no secret. */
  apiKey: string;
  /** `https://REGION-PROJECT.cloudfunctions.net` */
  functionsUrl: string;
}

/** While this is null, cloud features say that they are not set up. See docs/releasing.md. */
export const firebaseProject: FirebaseProject | null = null;
