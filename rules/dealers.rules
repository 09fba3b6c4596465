    // dealers
