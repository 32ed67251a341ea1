DROP TABLE buoy_model_estimates, buoy_splits, buoy_observations, buoy_stations;
