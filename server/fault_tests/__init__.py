"""Tests of the production processes, on service instances that the tests start and interrupt."""
