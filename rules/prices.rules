    // prices
