// Builds the engine page.
